import { Environment, SignedDataVerifier } from "@apple/app-store-server-library";
import { productIdSchema } from "@workout/engine/account";
import * as v from "valibot";
import type { Config } from "../config";
import { proofRejected, type Statement } from "./statement";

// Apple's verifier skips the signature in its other environments (Xcode, LocalTesting).
const ENVIRONMENTS = { production: Environment.PRODUCTION, sandbox: Environment.SANDBOX };

/** Online checks would ask Apple's OCSP responders; offline, the chain is checked as of the signing date. */
const ONLINE_CHECKS = false;

const transactionSchema = v.object({
  environment: v.string(),
  originalTransactionId: v.string(),
  productId: productIdSchema,
  purchaseDate: v.number(),
  expiresDate: v.number(),
  revocationDate: v.optional(v.number()),
  signedDate: v.number(),
});

function toStatement(transaction: v.InferOutput<typeof transactionSchema>): Statement {
  return {
    store: "app_store",
    storeKey: `${transaction.environment} ${transaction.originalTransactionId}`,
    productId: transaction.productId,
    periodStartedAt: new Date(transaction.purchaseDate),
    endsAt: new Date(Math.min(transaction.expiresDate, transaction.revocationDate ?? Infinity)),
    statedAt: new Date(transaction.signedDate),
  };
}

export function appStore({
  rootCertificates,
  environments,
  bundleId,
  appId,
}: NonNullable<Config["appStore"]>) {
  const verifiers = environments.map(
    (name) => new SignedDataVerifier(rootCertificates, ONLINE_CHECKS, ENVIRONMENTS[name], bundleId, appId),
  );

  const verified = <Payload>(verify: (verifier: SignedDataVerifier) => Promise<Payload>) =>
    Promise.any(verifiers.map(verify)).catch(() => Promise.reject(proofRejected()));

  /** Undefined for a genuine transaction that is not a premium subscription. */
  async function statementIn(signedTransaction: string) {
    const payload = await verified((verifier) => verifier.verifyAndDecodeTransaction(signedTransaction));
    const transaction = v.safeParse(transactionSchema, payload);
    return transaction.success ? toStatement(transaction.output) : undefined;
  }

  return {
    async readTransaction(signedTransaction: string): Promise<Statement> {
      const statement = await statementIn(signedTransaction);
      if (!statement) throw proofRejected();
      return statement;
    },

    /** Undefined for a notification about nothing of ours, such as Apple's TEST. */
    async readNotification(signedPayload: string): Promise<Statement | undefined> {
      const { data } = await verified((verifier) => verifier.verifyAndDecodeNotification(signedPayload));
      return data?.signedTransactionInfo ? statementIn(data.signedTransactionInfo) : undefined;
    },
  };
}

export type AppStore = ReturnType<typeof appStore>;
