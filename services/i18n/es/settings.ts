import type { Translation } from '../translation';

export const settings: Translation['settings'] = {
  title: 'Ajustes',
  language: 'Idioma',
  deviceLanguage: 'Idioma del dispositivo',
  units: { label: 'Unidades', metric: 'Centímetros', imperial: 'Pies y pulgadas' },
  theme: { label: 'Apariencia', system: 'Automática', light: 'Clara', dark: 'Oscura' },
  hemisphere: { label: 'Hemisferio', N: 'Norte', S: 'Sur' },
  frost: {
    label: 'Última helada de primavera',
    choose: 'Elegir fecha',
    month: 'Mes',
    day: 'Día',
    hint: 'Las fechas de siembra se calculan desde este día. ¿No hiela donde vives? Indica el día en que sueles sacar las plantas delicadas.',
    missing: 'Indica tu última helada para saber cuándo sembrar, trasplantar y cosechar.',
    set: 'Indicar helada',
  },
  welcome: {
    title: 'Te damos la bienvenida',
    card: 'Según tu dispositivo. Añade tu última helada para saber qué sembrar y cuándo.',
    setUp: 'Configurar',
    skip: 'Omitir',
    form: 'Tu huerto',
    intro: 'Puedes omitir la fecha de helada y cambiarlo todo más tarde en Ajustes.',
  },
};
