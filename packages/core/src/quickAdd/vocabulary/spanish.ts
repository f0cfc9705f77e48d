import {
  DINARS,
  DIRHAMS,
  DOLLARS,
  FRANCS,
  PESOS,
  POUNDS,
  RIYALS,
  RUPEES,
} from './currencyFamilies';
import type { Vocabulary } from './vocabulary';

/** The object pronouns that stand between "me", "te" or "se" and the verb. */
const IT = '{lo|la|los|las|}';
const ME = '{me|nos}';
const WILL = '{va a|van a|tiene que|tienen que|debe|iba a|quedó en}';
const I_WILL = '{tengo que|tengo q|tenemos que|voy a|hay que|debo|toca|falta|necesito}';

export const SPANISH: Vocabulary = {
  locales: ['es'],
  script: 'latin',
  isVerbFinal: false,
  values: {
    // prettier-ignore
    number: {
      1: 'uno', 2: 'dos, un par de', 3: 'tres', 4: 'cuatro', 5: 'cinco', 6: 'seis', 7: 'siete',
      8: 'ocho', 9: 'nueve', 10: 'diez', 11: 'once', 12: 'doce', 13: 'trece', 14: 'catorce',
      15: 'quince', 16: 'dieciséis', 17: 'diecisiete', 18: 'dieciocho', 19: 'diecinueve',
      20: 'veinte', 21: 'veintiuno, veintiún', 22: 'veintidós', 23: 'veintitrés',
      24: 'veinticuatro', 25: 'veinticinco', 26: 'veintiséis', 27: 'veintisiete', 28: 'veintiocho',
      29: 'veintinueve', 30: 'treinta', 40: 'cuarenta', 50: 'cincuenta', 60: 'sesenta',
      70: 'setenta', 80: 'ochenta', 90: 'noventa', 100: 'cien, ciento', 200: 'doscient{o|a}s',
      300: 'trescient{o|a}s', 400: 'cuatrocient{o|a}s', 500: 'quinient{o|a}s',
      600: 'seiscient{o|a}s', 700: 'setecient{o|a}s', 800: 'ochocient{o|a}s',
      900: 'novecient{o|a}s',
    },
    ordinal: { 1: 'primero, primer', 2: 'segundo', 3: 'tercero, tercer' },
    scale: { 1e3: 'mil, luca, lucas', 1e6: 'millón, millones, palo, palos' },
    // prettier-ignore
    weekday: {
      0: 'domingo, dom', 1: 'lunes, lun', 2: 'martes', 3: 'miércoles, mié, mierc', 4: 'jueves, jue',
      5: 'viernes, vie, vier', 6: 'sábado, sáb, fin de semana, finde',
    },
    // prettier-ignore
    month: {
      1: 'enero, ene', 2: 'febrero, feb', 3: 'marzo, mar', 4: 'abril, abr', 5: 'mayo, may',
      6: 'junio, jun', 7: 'julio, jul', 8: 'agosto, ago', 9: 'septiembre, setiembre, sep, sept',
      10: 'octubre, oct', 11: 'noviembre, nov', 12: 'diciembre, dic',
    },
    holiday: { 101: 'año nuevo', 1224: 'nochebuena', 1225: 'navidad', 1231: 'nochevieja' },
    dayOffset: {
      [-2]: 'anteayer, antier, antes de ayer, anteanoche',
      [-1]: 'ayer, anoche',
      0: 'hoy, esta {mañana|tarde|noche}',
      1: 'mañana, mñn, mñna, {el|al} día siguiente',
      2: 'pasado mañana, {el|} día después de mañana',
    },
    unit: {
      1: 'día, días {hábiles|laborables|}',
      7: 'semana, semanas',
      30: 'mes, meses',
      365: 'año, años',
    },
  },
  currencies: {
    [DOLLARS]: 'dólar, dólares, dls, dlls',
    [PESOS]: 'peso, pesos, varos, baros, mangos',
    [POUNDS]: 'libra, libras',
    [RUPEES]: 'rupia, rupias',
    [RIYALS]: 'riyal, riyales',
    [DIRHAMS]: 'dírham, dírhams',
    [DINARS]: 'dinar, dinares',
    [FRANCS]: 'francos {suizos|}',
    USD: 'dólares {americanos|estadounidenses}, verdes',
    CAD: 'dólares canadienses',
    EUR: 'euro, euros, pavos, eurillos',
    GBP: 'libras esterlinas',
    MXN: 'pesos mexicanos',
    COP: 'pesos colombianos',
    ARS: 'pesos argentinos',
    CLP: 'pesos chilenos',
    UYU: 'pesos uruguayos',
    DOP: 'pesos dominicanos',
    PEN: 'soles',
    GTQ: 'quetzal, quetzales',
    CRC: 'colones',
    HNL: 'lempiras',
    NIO: 'córdobas',
    BOB: 'bolivianos',
    VES: 'bolívares',
    PYG: 'guaraníes',
    BRL: 'reales',
    JPY: 'yen, yenes',
    RUB: 'rublo, rublos',
    AUD: 'dólares australianos',
    CNY: 'yuanes',
  },
  phrases: [
    [['next'], 'próximo, próxima, prox, siguiente, {que|q} {viene|entra}, entrante'],
    [['previous'], 'pasado, pasada, anterior'],
    [['current', 'determiner', 'connector'], 'este, esta'],
    [['final'], '{a|} {fin|final|finales|fines}, último {día|}'],
    [['initial'], '{a|} {principio|principios|inicio|inicios|primeros|comienzos}'],
    [['middle'], '{a|} mediados'],
    [['agoBefore'], 'hace {como|unos|unas|}'],
    [['agoAfter'], 'atrás'],
    [['beforeDuration', 'connector'], 'en {unos|unas|}, dentro de {unos|unas|}'],
    [['afterDuration'], 'después {de|}, a partir de {ahora|}'],
    [
      ['beforeDay', 'connector'],
      'el, día, el día, {para|hasta|antes del} {el|} día, {para|hasta} el, pa el, antes del',
    ],
    [['afterDay'], 'ro, ero, er, do, to, vo, º, °'],
    [['dateFiller', 'connector'], 'de, del, el, la, en'],
    [
      ['deadline', 'connector'],
      '{para|hasta|pa} {el|el día|}, antes {de|del}, vence, venció, vencía, vencimiento, a más tardar, plazo',
    ],
    [['since'], 'desde'],
    [['timeOfDay'], '{por|en|a|de} la {mañana|tarde|noche}, temprano'],
    [['beforeTime', 'connector'], 'a las'],
    [['and', 'connector'], 'y'],
    [['one'], 'un, una'],
    [['needsCount'], 'luca, lucas, palo, palos, millones'],
    [['decimalPoint', 'noun'], 'punto, coma'],
    [['half'], 'medio, media'],
    [['subunit'], 'centavo, centavos, céntimo, céntimos'],
    [['beforeSubunit'], 'con'],
    [['partitive'], 'de los'],
    [['remainder'], `{me|le|} {falta|faltan|resta|restan|quedan}, {todavía|aún} ${ME} debe`],
    [
      ['measure', 'noun'],
      'kilo, kilos, litros, metros, pulgadas, horas, minutos, veces, piezas, unidades, personas, noches, clases, cuotas, pares',
    ],
    [
      ['identifier', 'noun'],
      'factura, pedido, orden, folio, solicitud, número, núm, nro, n º, n °, nº, guía, expediente, caso, recibo, referencia, reclamo, trámite, reserva, vuelo, piso, depto, talla, tomo',
    ],
    [['model', 'object'], 'play'],

    [
      ['payable', 'debt', 'beforePerson'],
      `{le|les|se|} ${IT} {debo|devo|debemos|debía|adeudo}, {le|} quedé {debiendo|a deber}, sigo debiendo, deuda con, no le he pagado`,
    ],
    [
      ['payable', 'debt', 'future', 'beforePerson'],
      `{pagar|abonar|transferir|depositar}{le|les}, {le|les|te} ${IT} {pago|pagaré|transfiero|deposito|abono}, se {lo|la|los|las} {pago|pagaré}, ${I_WILL} pagar, pagaré`,
    ],
    [
      ['payable', 'loan', 'future', 'beforePerson'],
      `{devolver|regresar}{le|les|selo|sela}, {le|les|te|se} ${IT} {devuelvo|regreso|devolveré}, no {le|se} ${IT} he devuelto, ${I_WILL} {devolver|regresar}, devuelvo`,
    ],
    [
      ['payable', 'task', 'future'],
      `{le|te|te lo|te la|te los|te las|se lo|se la|se los|se las} {doy|mando|envío|paso|llevo|hago|entrego|daré}, darle, mandarle, enviarle, llevarle`,
    ],
    [
      ['payable', 'loan', 'past', 'afterPerson', 'beforePerson'],
      `${ME} ${IT} {prestó|presta|prestaron|ha prestado|dejó|ha dejado|adelantó|fió}`,
    ],
    [
      ['payable', 'loan', 'past'],
      '{le|} {pedí|tomé|cogí|saqué|agarré|he pedido} {prestado|prestada|prestados|prestadas}, le pedí',
    ],
    [['payable', 'debt', 'past', 'afterPerson'], '{pagó|cubrió|puso} {mi|mis|por mí|lo mío}'],
    [['payable', 'promise', 'future'], '{le|les|te|} prometí, quedé {en|de}, me comprometí'],
    [['payable', 'reply', 'future'], `{responder|contestar}le, ${I_WILL} {responder|contestar}`],
    [['subjectOwes', 'possession'], 'tengo, traigo'],
    [
      ['receivable', 'debt', 'afterPerson', 'beforePerson'],
      `{me|nos|m} ${IT} {debe|deve|deben|debía|adeuda}, {todavía|aún} ${ME} debe, ${ME} {quedó debiendo|quedó a deber|sigue debiendo}, debe, deben, adeuda, no ${ME} ${IT} {ha pagado|pagó|paga}, no ha pagado`,
    ],
    [
      ['receivable', 'debt', 'future', 'afterPerson', 'beforePerson'],
      `${ME} ${IT} {paga|pagan|pagará|pagaría|liquida|deposita|transfiere|abona|consigna|yapea|gira|salda|cancela}, ${ME} ${IT} ${WILL} {pagar|depositar|transferir}, paga, pagará, pagarme, depositarme`,
    ],
    [
      ['receivable', 'loan', 'future', 'afterPerson', 'beforePerson'],
      `{me|nos|} ${IT} {devuelve|devuelven|devolverá|devolvería|regresa|regresará|devuelva}, ${ME} ${IT} ${WILL} {devolver|regresar}, {devolver|regresar}{me|melo|mela}, no ${ME} ${IT} ha devuelto`,
    ],
    [
      ['receivable', 'future', 'afterPerson', 'task'],
      `${ME} ${IT} {da|dará|pasa|pasará|manda|mandará|envía|enviará|trae|traerá|hace}, ${ME} ${IT} ${WILL} {dar|pasar|mandar|enviar|traer}`,
    ],
    [
      ['receivable', 'debt', 'future', 'beforePerson'],
      'cobrar, cobrarle, cobrarles, {por|pendiente de} cobrar, cobro',
    ],
    [
      ['receivable', 'loan', 'past', 'beforePerson'],
      `{le|les|se|} ${IT} {presté|he prestado|prestamos|dejé|he dejado|adelanté|fié}, {le|les} di, préstamo a`,
    ],
    [
      ['receivable', 'debt', 'past'],
      '{le|} pagué, puse, {le|} {transferí|deposité|vendí|compré|cubrí}',
    ],
    [
      ['receivable', 'loan', 'past', 'afterPerson'],
      `${ME} {pidió|ha pedido}, se {llevó|ha llevado}, se quedó con`,
    ],
    [
      ['receivable', 'possession', 'afterPerson', 'determiner', 'possessive'],
      '{tiene|tienen} {mi|mis}',
    ],
    [['receivable', 'loan', 'future'], 'recuperar, pedirle, recoger'],
    [
      ['receivable', 'beforePerson'],
      '{esperando|espero|esperar} {a|} {que|}, a la espera de, recordarle, falta que',
    ],
    [
      ['receivable', 'promise', 'future', 'afterPerson', 'beforePerson'],
      '{me|nos|} {prometió|prometieron|ha prometido|juró|aseguró}, {quedó|quedaron} {en|de}, se comprometió, se ofreció, me dio su palabra',
    ],
    [['subjectOwes', 'debt', 'future'], 'pagar'],
    [['subjectOwes', 'loan', 'future'], 'devolver, regresar'],
    [['loan'], 'prestado, prestada, prestados, prestadas'],
    [['possession', 'afterPerson', 'beforePerson'], `${IT} tiene, está {con|en casa de}`],
    [['task', 'future', 'afterPerson'], `{me|} ${WILL}, {me|} {dijo|dice} {que|}`],
    [['self'], 'yo'],
    [
      ['addressee'],
      `te, tu, tus, te ${IT} {debo|pago|devuelvo|doy|mando|paso|hago|transfiero|deposito}`,
    ],
    [['debt'], `te ${IT} debo, bizum, transferencia`],
    [['demand', 'debt'], `me ${IT} {debes|debés|pagas}, págame, pásame`],
    [['demand', 'loan'], `devuélveme, me ${IT} devuelves, tienes mi`],

    [
      ['money', 'noun'],
      'dinero, plata, lana, pasta, guita, renta, alquiler, arriendo, sueldo, nómina, pago, deuda, factura, cuota, fianza, depósito, honorarios, tanda, anticipo',
    ],
    [['refundable'], 'fianza, depósito, devolví, cancelado, hacienda'],
    [['debt', 'noun'], 'préstamo'],
    [
      ['refund', 'noun', 'maybeAfterPerson', 'maybeBeforePerson'],
      'reembolso, rembolso, devolución, reintegro',
    ],
    [
      ['refund', 'future', 'afterPerson'],
      `{me|nos|} ${IT} {reembolsa|reembolsan|reembolsará|reembolse|reintegra}, {me|} ${WILL} reembolsar, reembolsar, reembolsarme`,
    ],
    [
      ['delivery', 'noun', 'maybeBeforePerson'],
      'paquete, paquetes, envío, entrega, pedido, encomienda, paquetería',
    ],
    [
      ['delivery', 'future', 'afterPerson'],
      `{me|} ${IT} {entregan|entregará|entregarán}, ${ME} ${IT} entrega, entregar`,
    ],
    [
      ['transit', 'future'],
      '{me|} {llega|llegan|llegará|llegarán|llegue}, llegar, llegado, en camino',
    ],
    [['transit', 'past'], 'pedí, encargué, compré'],
    [
      ['approval', 'noun'],
      'aprobación, autorización, visto bueno, firma, permiso, luz verde, resolución, validación, vobo, el {ok|sí}',
    ],
    [
      ['approval', 'future', 'afterPerson'],
      '{me|} {apruebe|aprueben|aprueba|aprobará|autorice|autoriza|firme|firmará}, {aprobar|autorizar|firmar}{me|}, aprobado, firmado',
    ],
    [['reply', 'noun'], 'respuesta, contestación, confirmación, noticias'],
    [
      ['reply', 'future', 'afterPerson'],
      `{no|} {me|nos|} {responde|responden|responda|responderá|respondió|ha respondido|contesta|contestan|conteste|contestará|contestó|ha contestado|confirma|confirme|confirmará|avisa|avise|llama}, {responder|contestar|confirmar|avisar}{me|}, te {confirmo|aviso|respondo|contesto}, sin responder, {me|} {escribe|escriba|ha escrito|dice algo|devuelve la llamada}, me dejó en visto`,
    ],
    [['past'], '{le|les|} {escribí|mandé|envié|pregunté|llamé|solicité|entregué}'],
    [['promise', 'noun'], 'promesa, favor'],

    [['beforePerson', 'oblique', 'connector'], 'a, al, de parte de'],
    [['maybeBeforePerson', 'oblique', 'connector'], 'de, d, con, por'],
    [['afterPerson', 'connector'], 'me, nos, no, se'],
    [
      ['determiner', 'connector'],
      'el, la, los, las, un, una, unos, unas, del, su, sus, para, ese, esa, sobre',
    ],
    [['determiner', 'possessive', 'connector'], 'mi, mis, nuestro, nuestra'],
    [['nameSuffix'], 'sa, sl, sas, srl, hermanos, asociados'],
    [['article'], 'el, la, los, las, del, de la, de los'],
    [['alsoName'], 'domingo, abril, julio, mayo, mar, lucas, luca, lana'],
    [
      ['namePrefix'],
      'don, doña, sr, sra, señor, señora, dr, dra, lic, ing, tío, tía, primo, prima, profe, taller, banco, hotel, constructora, grupo, ferretería',
    ],
    [['nameParticle'], 'del'],
    [['nameParticle', 'dateFiller', 'determiner', 'connector'], 'de {la|los}'],
    [
      ['role'],
      'mamá, papá, madre, padre, hermano, hermana, hijo, hija, abuelo, abuela, cuñado, cuñada, suegro, suegra, sobrino, sobrina, amigo, amiga, vecino, vecina, jefe, jefa, casero, casera, inquilino, cliente, clienta, compadre, plomero, fontanero, mecánico, contador, abogado, novio, novia, compañero, compañera, roomie, gerente, director, directora, albañil, electricista, carpintero, gestor, proveedor, aseguradora, hacienda',
    ],
    [['adverb'], 'ya, todavía, aún, también, solo, nunca, siempre'],
    [
      ['connector'],
      'que, q, le, les, lo, es, son, era, fue, está, están, ha, han, he, hay, pero, o, si, como, cuando, porque, más, sin, pendiente, pendientes, sigue, sigo, estoy, hola, oye, onda, güey, wey, vale, bueno, porfa, por favor, gracias, perdón, jaja, ojo, nota, apunta, apuntar, anota, recordatorio, acuérdate, buenas, recordar, total, cada, todo, nada, sin falta, x',
    ],
    [
      ['object'],
      `{libro|cable|portátil|laptop|computadora|compu|tablet|cámara|consola|juego|mando|guitarra}{s|},
      {taladro|escalera|martillo|sierra|herramienta|carpa|tienda|maleta|mochila|bolso|bolsa}{s|},
      {bici|bicicleta|moto|coche|carro|auto|camioneta|casco|llave|chaqueta|chamarra|campera}{s|},
      {abrigo|vestido|traje|sudadera|zapato|zapatilla|bota|silla|mesa|sofá|cama|nevera|olla}{s|},
      {lavadora|licuadora|batidora|aspiradora|plancha|raqueta|bocina|caja|botella|táper|disco}{s|},
      {cargador|celular|móvil|ordenador|proyector|monitor|colchón|refrigerador|balón}{es|}, altavoz,
      audífonos, auriculares, refri, heladera, frigorífico, lavavajillas, microondas, impresora, pantalla, tenis, patineta, patinete, televisor, sillón, repuesto, apuntes, gafas, lentes, paraguas, ropa, tele, muebles, reloj, parlante`,
    ],
    [
      ['noun'],
      `cena, comida, almuerzo, desayuno, café, cerveza, cervezas, chelas, cañas, tacos, súper, compra,
      gasolina, viaje, entrada, entradas, boleto, boletos, concierto, cine, fiesta, boda, regalo,
      cumple, cumpleaños, luz, agua, reparación, trabajo, proyecto, contrato, presupuesto, informe,
      cotización, crédito, hipoteca, visa, beca, vacaciones, correo, mensaje, llamada, entrevista,
      documentos, papeles, fotos, casa, oficina, puerta, seguro, nuevo, pizza, birras, asado, copas, taxi, vuelos, hotel, gasto, gastos, mitad, parte, mudanza, caldera, pastel, tarta, medicinas, colegiatura, matrícula, internet, gas, clase, licencia, pasaporte, tarjeta, resultados, diseño, obra, cambiar, reparar, limpiar, nueva, arreglar, ayudar,
      ayudarme, pintar, revisar, terminar, hacer, traer, llevar, mandar, enviar, comprar`,
    ],
  ],
};
