import { Card } from '@/components/ui/Card';
import { Choice } from '@/components/ui/Choice';
import { useFormat } from '@/contexts/format';
import { useChangeGarden, useSettings } from '@/hooks/useGarden';
import { changeSettings } from '@/services/garden/settings';
import { LANGUAGE_NAMES } from '@/services/i18n/locale';
import { UNIT_SYSTEMS } from '@/services/measures/units';
import { HEMISPHERES, LANGUAGES, THEMES, type Settings } from '@/services/model/settings';

import { FrostField } from './FrostField';

/** Each change applies at once. */
export function SettingsFields() {
  const { t } = useFormat();
  const settings = useSettings();
  const changeGarden = useChangeGarden();
  const change = (changes: Partial<Settings>) => changeGarden(changeSettings(changes));
  return (
    <>
      <Card>
        <Choice
          label={t('settings.language')}
          options={['system' as const, ...LANGUAGES]}
          value={settings.language}
          textOf={(language) =>
            language === 'system' ? t('settings.deviceLanguage') : LANGUAGE_NAMES[language]
          }
          onChange={(language) => change({ language })}
        />
        <Choice
          label={t('settings.units.label')}
          options={UNIT_SYSTEMS}
          value={settings.units}
          textOf={(units) => t(`settings.units.${units}`)}
          onChange={(units) => change({ units })}
        />
        <Choice
          label={t('settings.theme.label')}
          options={THEMES}
          value={settings.theme}
          textOf={(theme) => t(`settings.theme.${theme}`)}
          onChange={(theme) => change({ theme })}
        />
      </Card>
      <Card>
        <Choice
          label={t('settings.hemisphere.label')}
          options={HEMISPHERES}
          value={settings.hemisphere}
          textOf={(hemisphere) => t(`settings.hemisphere.${hemisphere}`)}
          onChange={(hemisphere) => change({ hemisphere })}
        />
        <FrostField
          value={settings.lastFrost}
          hemisphere={settings.hemisphere}
          onChange={(lastFrost) => change({ lastFrost })}
        />
      </Card>
    </>
  );
}
