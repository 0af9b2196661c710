import 'i18next';

import type * as en from './en';

type Texts<Source> = {
  readonly [Key in keyof Source]: Source[Key] extends string ? string : Texts<Source[Key]>;
};

/** English defines the keys. A language that lacks one, or has one more, does not compile. */
export type Translation = Texts<typeof en>;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
