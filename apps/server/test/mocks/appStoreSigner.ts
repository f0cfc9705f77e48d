import { generateKeyPairSync, X509Certificate } from 'node:crypto';
import jwt from 'jsonwebtoken';
import { KJUR } from 'jsrsasign';

const APPLE_INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const APPLE_LEAF_OID = '1.2.840.113635.100.6.11.1';
const CA_EXTENSION = { extname: 'basicConstraints', cA: true };
const ASN1_NULL = '0500';

export function generateKeyPair() {
  return generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
}

function issueCertificate(
  name: string,
  extensions: { extname: string }[],
  issuer?: { name: string; privateKey: string },
) {
  const { publicKey, privateKey } = generateKeyPair();
  const pem = new KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    subject: { str: `/CN=${name}` },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer?.privateKey ?? privateKey,
  }).getPEM();
  return { name, privateKey, pem };
}

/** A new certificate chain with the extensions that Apple's verifier requires. */
export function createAppStoreSigner() {
  const buildExtension = (extname: string) => ({ extname, extn: ASN1_NULL });
  const root = issueCertificate('Root', [CA_EXTENSION]);
  const intermediateExtensions = [CA_EXTENSION, buildExtension(APPLE_INTERMEDIATE_OID)];
  const intermediate = issueCertificate('Intermediate', intermediateExtensions, root);
  const leaf = issueCertificate('Leaf', [buildExtension(APPLE_LEAF_OID)], intermediate);
  const x5c = [leaf, intermediate, root].map(({ pem }) =>
    new X509Certificate(pem).raw.toString('base64'),
  );
  return {
    rootCertificate: root.pem,
    signPayload: (payload: object) =>
      jwt.sign(payload, leaf.privateKey, { algorithm: 'ES256', header: { alg: 'ES256', x5c } }),
  };
}
