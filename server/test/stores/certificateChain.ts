import { generateKeyPairSync, X509Certificate } from 'node:crypto';
import jwt from 'jsonwebtoken';
import { KJUR } from 'jsrsasign';

export const newKeyPair = (type) =>
  generateKeyPairSync(type, {
    namedCurve: 'P-256',
    modulusLength: 2048,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });

function certify(name, ext, issuer) {
  const keys = newKeyPair('ec');
  const pem = new KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    subject: { str: `/CN=${name}` },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: keys.publicKey,
    ext,
    sigalg: 'SHA256withECDSA',
    cakey: (issuer ?? keys).privateKey,
  }).getPEM();
  return { name, privateKey: keys.privateKey, der: new X509Certificate(pem).raw };
}

const AUTHORITY = { extname: 'basicConstraints', cA: true };
const appleMarker = (oid) => ({ extname: `1.2.840.113635.100.6.${oid}`, extn: '0500' });

/** A fresh chain with the shape that Apple's library demands, and a way to sign under it. */
export function newCertificateChain() {
  const root = certify('Test root', [AUTHORITY]);
  const intermediate = certify('Test intermediate', [AUTHORITY, appleMarker('2.1')], root);
  const leaf = certify('Test leaf', [appleMarker('11.1')], intermediate);
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));
  return {
    root: root.der,
    sign: (payload, key = leaf.privateKey) =>
      jwt.sign({ signedDate: Date.now(), ...payload }, key, {
        algorithm: 'ES256',
        header: { x5c },
      }),
  };
}
