import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { BAR_TEXT_SCALE, MaxTextScale } from '@/components/ui/Text';
import { GUTTER, layout, RADIUS, themedStyles } from '@/components/ui/theme';
import { useFormat } from '@/contexts/format';
import { useLayout } from '@/hooks/useLayout';
import type { Canvas } from '@/services/canvas/canvas';

import { CanvasSurface } from './CanvasSurface';
import { ScaleBar } from './ScaleBar';

interface Props extends PropsWithChildren {
  readonly canvas: Canvas<unknown>;
  readonly label: string;
  readonly panel: ReactNode;
  /** The panel's usual height, which a fitted bed stays above. */
  readonly panelPx: number;
  /** Buttons beside Fit to screen. */
  readonly tools?: ReactNode;
  /** Buttons that lie on the canvas itself. */
  readonly controls?: ReactNode;
}

/** A canvas with its scale bar and panel. The panel lies over the canvas, so its changes never move the bed. */
export function Stage({ canvas, label, panel, panelPx, tools, controls, children }: Props) {
  const { t } = useFormat();
  const { isShort, isWide } = useLayout();
  const { bottom } = useSafeAreaInsets();
  const styles = useStyles();

  function measurePanel({ nativeEvent }: LayoutChangeEvent) {
    const { height } = nativeEvent.layout;
    if (height) canvas.cover(isShort ? 0 : height + (isWide ? bottom + GUTTER : 0));
  }

  return (
    <MaxTextScale value={BAR_TEXT_SCALE}>
      <View style={[styles.stage, isShort && styles.sideBySide]}>
        <View style={isShort ? layout.fill : styles.behind}>
          <CanvasSurface canvas={canvas} label={label} reservedPx={bottom + (isShort ? 2 * GUTTER : panelPx)}>
            {children}
          </CanvasSurface>
          {controls}
        </View>
        <View style={[styles.footer, isShort && [styles.footerOverCanvas, { bottom }]]}>
          <ScaleBar canvas={canvas} />
          <View style={styles.tools}>
            {tools}
            <IconButton icon="fit-to-screen-outline" label={t('common.fitToScreen')} onPress={canvas.fit} />
          </View>
        </View>
        <View
          testID="panel"
          style={[
            styles.panel,
            isWide ? [styles.floating, { marginBottom: bottom + GUTTER }] : { paddingBottom: bottom },
            isShort && styles.side,
          ]}
          onLayout={measurePanel}
        >
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {panel}
          </ScrollView>
        </View>
      </View>
    </MaxTextScale>
  );
}

const SIDE_PANEL_PX = 320;

const useStyles = themedStyles((colors) => ({
  stage: { flex: 1, justifyContent: 'flex-end' },
  sideBySide: { flexDirection: 'row' },
  behind: { position: 'absolute', inset: 0 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: 10,
    paddingRight: 6,
    paddingBottom: 2,
    pointerEvents: 'box-none',
  },
  footerOverCanvas: { position: 'absolute', left: 0, right: SIDE_PANEL_PX },
  tools: { flexDirection: 'row', borderRadius: RADIUS.pill, backgroundColor: colors.background },
  panel: {
    maxHeight: '66%',
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
    backgroundColor: colors.card,
    boxShadow: `0 0 0 1px ${colors.line}`,
  },
  floating: { alignSelf: 'center', width: '94%', maxWidth: 780, borderRadius: RADIUS.panel },
  side: { width: SIDE_PANEL_PX, maxHeight: '100%', marginTop: 1, borderTopRightRadius: 0 },
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: 6,
    paddingHorizontal: 12,
    paddingTop: 12,
    paddingBottom: 10,
  },
}));
