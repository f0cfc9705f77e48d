import type { NudgePhrases } from './nudgePhrases';

/** The professional tone uses "usted", and the other tones "tú". Shared sentences use neither. */
export const SPANISH_PHRASES: NudgePhrases = {
  greetings: {
    friendly: '¡Hola, {name}!',
    polite: 'Hola, {name}:',
    professional: 'Buen día, {name}:',
    firm: '{name}:',
  },
  greetingWithoutName: 'Hola:',
  openers: {
    friendly: ['¿Cómo va todo?', 'Una cosita rápida.', '¡Espero que todo vaya genial!'],
    polite: [
      'Espero que estés bien.',
      'Te escribo con un pequeño recordatorio.',
      'Perdona la molestia.',
    ],
    professional: [
      'Espero que se encuentre bien.',
      'Le envío un breve recordatorio.',
      'Le escribo por un asunto pendiente.',
    ],
    firm: ['Necesito resolver esto.', 'Esto requiere tu atención.', 'Voy directo al grano.'],
  },
  followUpOpeners: {
    friendly: [
      '¡Yo otra vez!',
      'Te escribo de nuevo por si se te perdió mi mensaje.',
      'Retomo el tema un momento.',
    ],
    polite: [
      'Te escribo a propósito de mi mensaje anterior.',
      'Perdona que insista.',
      'Quería consultarte una vez más.',
    ],
    professional: [
      'Le escribo en seguimiento de mi mensaje anterior.',
      'Le envío un nuevo recordatorio.',
      'Vuelvo a escribirle porque el asunto sigue abierto.',
    ],
    firm: [
      'Ya te escribí sobre esto.',
      'Tengo que volver a insistir.',
      'No es mi primer recordatorio.',
    ],
  },
  partialPayment: 'Gracias por lo abonado hasta ahora.',
  quotedTitle: '«{title}»',
  titleFallbacks: {
    money: 'lo que adelanté',
    item: 'lo que presté',
    refund: 'mi compra',
    delivery: 'mi pedido',
    approval: 'mi solicitud',
    reply: 'mi último mensaje',
    promise: 'lo que acordamos',
    other: 'lo que hablamos',
  },
  statuses: {
    money: {
      informal: 'Todavía falta el pago de {title}.',
      formal: 'Sigue pendiente el pago de {title}.',
    },
    moneyWithAmount: {
      informal: 'Todavía faltan {amount} de {title}.',
      formal: 'Sigue pendiente el pago de {amount} por {title}.',
    },
    item: {
      informal: 'Creo que todavía tienes {title}.',
      formal: 'Sigue pendiente la devolución de {title}.',
    },
    refund: {
      informal: 'Todavía no me llega el reembolso de {title}.',
      formal: 'Aún no he recibido el reembolso de {title}.',
    },
    refundWithAmount: {
      informal: 'Todavía no me llega el reembolso de {amount} por {title}.',
      formal: 'Aún no he recibido el reembolso de {amount} por {title}.',
    },
    delivery: {
      informal: 'Sigo esperando la entrega de {title}.',
      formal: 'Sigue pendiente la entrega de {title}.',
    },
    approval: {
      informal: 'Sigo esperando el visto bueno para {title}.',
      formal: 'Sigue pendiente la aprobación de {title}.',
    },
    reply: {
      informal: 'Todavía no tengo noticias sobre {title}.',
      formal: 'Aún no he recibido respuesta sobre {title}.',
    },
    promise: {
      informal: 'Quería saber cómo vas con {title}.',
      formal: 'Sigue pendiente el compromiso sobre {title}.',
    },
    other: {
      informal: 'Quería preguntarte por {title}.',
      formal: 'Sigo a la espera de novedades sobre {title}.',
    },
  },
  describeWaitingTime: (formattedCount) => `Ya han pasado ${formattedCount} días.`,
  missedPromises: {
    friendly: 'Me habías dicho el {date}; quizá se te pasó.',
    polite: 'Habíamos quedado para el {date}, y la fecha ya pasó.',
    professional: 'La fecha acordada, el {date}, ya venció.',
    firm: 'Lo prometiste para el {date} y esa fecha ya pasó.',
  },
  requests: {
    money: {
      friendly: '¿Me lo mandas cuando tengas un momento?',
      polite: '¿Podrías decirme cuándo te viene bien pagarlo?',
      professional: 'Le ruego que me confirme la fecha de pago.',
      firm: 'Por favor, págalo hoy o dame una fecha definitiva.',
    },
    item: {
      friendly: '¿Me lo devuelves un día de estos?',
      polite: '¿Podrías decirme cuándo te viene bien devolvérmelo?',
      professional: 'Le ruego que me indique cuándo podrá realizarla.',
      firm: 'Por favor, devuélvemelo en los próximos dos días.',
    },
    refund: {
      friendly: '¿Le echas un vistazo?',
      polite: '¿Podrías revisar en qué estado está?',
      professional: 'Le ruego que me confirme su estado y la fecha de abono.',
      firm: 'Por favor, tramítalo ya y confírmamelo.',
    },
    delivery: {
      friendly: '¿Sabes cuándo llega?',
      polite: '¿Podrías decirme cuándo llegará?',
      professional: 'Le ruego que me confirme la fecha prevista.',
      firm: 'Necesito hoy una fecha de entrega definitiva.',
    },
    approval: {
      friendly: '¿Lo miras cuando puedas?',
      polite: '¿Podrías decirme si necesitas algo más de mi parte?',
      professional: 'Le ruego que me indique cuándo habrá una decisión.',
      firm: 'Necesito tu decisión mañana a más tardar.',
    },
    reply: {
      friendly: '¡Cuéntame cuando puedas!',
      polite: '¿Podrías responderme cuando tengas un momento?',
      professional: 'Le agradecería una respuesta a la mayor brevedad.',
      firm: 'Por favor, respóndeme hoy.',
    },
    promise: {
      friendly: '¿Alguna novedad?',
      polite: '¿Podrías decirme para cuándo lo tendrás?',
      professional: 'Le ruego que me confirme cuándo quedará resuelto.',
      firm: 'Por favor, cúmplelo o dame hoy una fecha definitiva.',
    },
    other: {
      friendly: '¿Hay novedades?',
      polite: '¿Podrías decirme cómo va?',
      professional: 'Le ruego que me informe de la situación.',
      firm: 'Por favor, dime hoy cómo está el asunto.',
    },
  },
  promiseConfirmations: {
    friendly: '¿Sigue en pie lo del {date}?',
    polite: '¿Podrías confirmarme si el {date} te sigue viniendo bien?',
    professional: 'Le ruego que me confirme que se mantiene la fecha del {date}.',
    firm: 'Quedamos en el {date} y cuento con ello.',
  },
  closings: {
    friendly: ['¡Gracias!', '¡Mil gracias!'],
    polite: ['Muchas gracias.', 'Te lo agradezco mucho.'],
    professional: ['Gracias por su atención.', 'Gracias de antemano.'],
    firm: ['Gracias.', 'Espero tu respuesta.'],
  },
  listIntroductions: {
    informal: 'Esto es lo que tenemos pendiente:',
    formal: 'Sigue pendiente lo siguiente:',
  },
  listPromise: 'acordado para el {date}',
  listTotal: 'Total: {amount}',
  listRequests: {
    friendly: '¿Le echas un vistazo cuando puedas?',
    polite: '¿Podrías decirme cuándo podrás ocuparte?',
    professional: 'Le ruego que me confirme cuándo quedará resuelto cada punto.',
    firm: 'Por favor, resuélvelo o dame hoy una fecha definitiva.',
  },
  linkIntroduction: 'Se puede responder aquí, sin instalar nada:',
  mailSubject: 'Recordatorio',
};
