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
    set: 'Indicar fecha',
  },
  welcome: {
    title: 'Te damos la bienvenida',
    card: 'Según tu dispositivo. Añade tu última helada para saber qué sembrar y cuándo.',
    setUp: 'Configurar',
    skip: 'Omitir',
    form: 'Tu huerto',
    intro: 'Puedes omitir la fecha de helada y cambiarlo todo más tarde en Ajustes.',
  },
  purchase: {
    locked: {
      title: 'Hortelo está bloqueado',
      detail: 'Con una sola compra podrás crear bancales para siempre. Los ya guardados nunca se bloquean.',
    },
    owned: { title: 'Hortelo está desbloqueado', detail: 'Sin suscripción, sin anuncios y sin cuenta.' },
    buy: 'Comprar',
    restore: 'Restaurar',
    waiting: 'Esperando a la tienda',
    unlocked: 'Gracias. Ya puedes crear bancales.',
    refused: 'La tienda no ha confirmado ninguna compra. No ha cambiado nada.',
    failed: 'No se ha podido contactar con la tienda. No ha cambiado nada.',
    slow: 'La tienda aún no ha respondido. No ha cambiado nada.',
  },
  about: {
    title: 'Acerca de',
    version: 'Versión {{version}}',
    privacy: {
      title: 'Tu huerto se queda contigo',
      text: 'Hortelo no tiene cuenta ni anuncios y no envía nada. La copia de seguridad de tu dispositivo incluye tu huerto.',
    },
    guidance: 'Consejos, no reglas',
    credits: {
      title: 'Datos de las plantas',
      text: 'Datos de Wikipedia (CC BY-SA 3.0), Plants For A Future, Gardenate, Harvest Helper, Potaléger, Johnny’s Selected Seeds, Écoumène, Permaculture News, Joke De Winter y otras guías publicadas. Los nombres, las explicaciones, las traducciones y algunos valores proceden de un modelo de lenguaje.',
    },
  },
};
