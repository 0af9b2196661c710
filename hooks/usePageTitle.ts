/** Only a browser has page titles. */
export function usePageTitle(_title: string): void {}
