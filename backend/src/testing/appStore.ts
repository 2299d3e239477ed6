import { KeyObject, randomUUID, webcrypto } from "node:crypto";
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from "@peculiar/x509";
import jwt from "jsonwebtoken";

const ALGORITHM = { name: "ECDSA", namedCurve: "P-256", hash: "SHA-256" };
const BUNDLE_ID = "com.example.workout";
const APP_ID = 1234567890;
const ASN1_NULL = new Uint8Array([5, 0]);
const INTERMEDIATE_MARK = new Extension("1.2.840.113635.100.6.2.1", false, ASN1_NULL);
const LEAF_MARK = new Extension("1.2.840.113635.100.6.11.1", false, ASN1_NULL);
const AUTHORITY = new BasicConstraintsExtension(true);

async function issue(subject, extensions, issuer = undefined) {
  const keys = await webcrypto.subtle.generateKey(ALGORITHM, true, ["sign", "verify"]);
  const fields = {
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    notBefore: new Date("2020-01-01"),
    notAfter: new Date("2049-01-01"),
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    signingAlgorithm: ALGORITHM,
    extensions,
  };
  return { keys, certificate: await X509CertificateGenerator.create(fields, webcrypto) };
}

/** Signs as the App Store does, under a root of its own, with the chain that Apple's library demands. */
export async function fakeAppStore(folder) {
  const root = await issue("CN=Test Root", [AUTHORITY]);
  const intermediate = await issue("CN=Test Intermediate", [AUTHORITY, INTERMEDIATE_MARK], root);
  const leaf = await issue("CN=Test Leaf", [LEAF_MARK], intermediate);
  const rootFile = join(folder, `${randomUUID()}.cer`);
  writeFileSync(rootFile, Buffer.from(root.certificate.rawData));

  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString("base64"));
  const sign = (payload) =>
    jwt.sign(payload, KeyObject.from(leaf.keys.privateKey), {
      header: { alg: "ES256", x5c },
      noTimestamp: true,
    });
  const ours = { bundleId: BUNDLE_ID, environment: "Production" };

  return {
    settings: {
      APP_STORE_BUNDLE_ID: BUNDLE_ID,
      APP_STORE_APP_ID: String(APP_ID),
      APP_STORE_ROOT_CERTS: rootFile,
    },
    proof: (transaction) => ({ store: "app_store", signedTransaction: sign({ ...ours, ...transaction }) }),
    notification: (notificationType, transaction = undefined) => ({
      signedPayload: sign({
        notificationType,
        version: "2.0",
        signedDate: transaction?.signedDate ?? Date.now(),
        data: {
          ...ours,
          appAppleId: APP_ID,
          signedTransactionInfo: transaction && sign({ ...ours, ...transaction }),
        },
      }),
    }),
  };
}
