export const settings = {
  title: 'Settings',
  language: 'Language',
  deviceLanguage: 'Device language',
  units: { label: 'Units', metric: 'Centimetres', imperial: 'Feet and inches' },
  theme: { label: 'Appearance', system: 'Automatic', light: 'Light', dark: 'Dark' },
  hemisphere: { label: 'Hemisphere', N: 'Northern', S: 'Southern' },
  frost: {
    label: 'Last spring frost',
    choose: 'Choose a date',
    month: 'Month',
    day: 'Day',
    hint: 'Sowing dates count from this day. No frost where you live? Enter the day that tender plants usually go out.',
  },
  welcome: {
    title: 'Welcome to Hortelo',
    card: 'Taken from your device. Add your last frost to see what to sow when.',
    setUp: 'Set up',
    skip: 'Skip',
    form: 'Your garden',
    intro: 'You can skip the frost date, and change all of this later in Settings.',
  },
} as const;
