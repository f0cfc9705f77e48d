import type { LegalTexts } from './legalTexts';

export const es: LegalTexts = {
  languageLabel: 'Idioma',
  privacy: {
    title: 'Política de privacidad',
    summary:
      'IOU guarda lo que anotas para sincronizarlo, recordártelo y mostrar tus enlaces de devolución. No muestra anuncios, no te rastrea y no vende tus datos.',
    sections: {
      stored: [
        'Qué guarda nuestro servidor',
        'Tu cuenta: el identificador y el correo con los que inicias sesión, tu nombre, idioma, moneda, hora del aviso, zona horaria y los datos de pago que guardes. Por cada dispositivo, una sesión y su token de notificaciones. Si entras con Apple, un token que nos permite desvincular IOU de tu cuenta de Apple.',
        'Tus registros: espacios y pendientes, con sus nombres, contactos, importes, notas, pagos, historial, respuestas y fotos. No están cifrados de extremo a extremo.',
        'Tus compras: el producto, su estado y el recibo de la tienda. Nunca vemos tu tarjeta.',
        'Para evitar abusos, contadores de solicitudes bajo un hash de tu dirección IP, correo o cuenta, durante un día como máximo, aproximadamente. Nuestro historial de solicitudes no contiene direcciones ni tus registros.',
      ],
      device: [
        'Qué se queda en tu teléfono',
        'Las capturas de pantalla se leen en tu teléfono y no se suben. IOU solo conserva el contacto que eliges, nunca tu agenda. Los avisos se programan en tu teléfono. Los recordatorios salen por la app que elijas y solo cuando tú los envías.',
      ],
      links: [
        'Qué muestra un enlace de devolución',
        'Quien tenga el enlace ve el título, el importe pendiente y tu nombre de pila, y tus datos de pago si los activas para ese enlace. Su respuesta se guarda con tu pendiente. La página no usa cookies. El enlace se cierra a los 60 días, al resolver el pendiente o al desactivarlo.',
      ],
      recipients: [
        'Quién más recibe datos',
        'Apple y Google gestionan su propio inicio de sesión y las compras. Si dictas, el servicio de voz de tu teléfono puede recibir el audio. La biblioteca de reconocimiento de texto de Google puede enviarle diagnósticos, pero no tus imágenes ni tu texto.',
        'Nuestro proveedor de correo recibe tu dirección y tu código de acceso. Cuando alguien responde a un enlace, Expo y Apple o Google entregan la notificación, que incluye el título y la respuesta.',
        'Al tocar Redactar, un proveedor de IA puede recibir el tipo, el título, el importe pendiente, el tiempo de espera y la fecha prometida, si hay pagos parciales, el número de recordatorios anteriores, el tono y el idioma. No recibe los campos de persona, contacto ni notas.',
      ],
      deletion: [
        'Exportar y eliminar tus datos',
        'En Ajustes, «Exportar mis datos» te entrega tus registros en un archivo y «Eliminar cuenta» borra del servidor tu cuenta, tus registros y tus fotos. Al eliminar un pendiente se borran sus pagos, historial, enlaces y fotos. Las copias de seguridad los conservan hasta que caducan.',
        'Si ya no tienes la app, instálala e inicia sesión de nuevo, o pídenos que eliminemos tu cuenta.',
      ],
      contact: [
        'Contacto',
        'Para dudas y solicitudes sobre tus datos, usa el contacto de soporte de la ficha de IOU en App Store o Google Play.',
      ],
    },
  },
  terms: {
    title: 'Condiciones de uso',
    summary:
      'Estas condiciones se aplican cuando usas la app IOU o uno de sus enlaces de devolución.',
    sections: {
      service: [
        'Qué hace IOU',
        'IOU lleva tu propio registro de lo que te deben y te ayuda a darle seguimiento. No presta, custodia, transfiere ni cobra dinero. Un registro o una respuesta no prueban una deuda, y nada en IOU es asesoramiento legal o financiero.',
      ],
      content: [
        'Tu contenido y tus mensajes',
        'Lo que anotas sigue siendo tuyo. Nos permites guardarlo y tratarlo solo para que IOU funcione.',
        'Eres responsable de lo que anotas y envías. Lee antes cada mensaje sugerido: puede tener errores. No uses IOU para acosar o engañar a nadie ni para infringir la ley.',
      ],
      purchases: [
        'IOU Pro',
        'Pro se vende en App Store o Google Play, por mes, por año o con un único pago de por vida, al precio que ves antes de comprar. Cada compra pertenece a una sola cuenta de IOU.',
        'La suscripción se renueva automáticamente hasta que la canceles en tu cuenta de la tienda, al menos 24 horas antes de la renovación. Los reembolsos siguen las normas de la tienda. Cuando Pro termina, puedes seguir leyendo, editando, resolviendo y exportando todo.',
      ],
      availability: [
        'Disponibilidad',
        'IOU se ofrece tal cual. La sincronización puede interrumpirse y tu teléfono puede retrasar u omitir un aviso. En la medida en que la ley lo permita, no respondemos por avisos perdidos, deudas impagadas o pérdida de datos. Tus derechos como consumidor no se ven afectados.',
      ],
      termination: [
        'Cerrar tu cuenta',
        'Puedes eliminar tu cuenta en Ajustes cuando quieras. Eso no cancela la suscripción: cancélala en la tienda. Podemos cerrar una cuenta que incumpla estas condiciones.',
      ],
    },
  },
};
