import * as v from "valibot";

export const SHORTEST_PASSWORD = 8;
const LONGEST_PASSWORD = 128;
const LONGEST_EMAIL = 254;

const ENTER_EMAIL = "Enter your email address.";
const ENTER_PASSWORD = "Enter your password.";
const EMAIL_FORM = "Enter an email address like name@example.com.";

const emailSchema = v.pipe(
  v.string(ENTER_EMAIL),
  v.trim(),
  v.toLowerCase(),
  v.nonEmpty(ENTER_EMAIL),
  v.maxLength(LONGEST_EMAIL, `An email address has at most ${LONGEST_EMAIL} characters.`),
  v.check((email) => !/\s/.test(email), "An email address has no spaces in it."),
  v.rfcEmail(EMAIL_FORM),
  v.check((email) => email.lastIndexOf(".") > email.indexOf("@"), EMAIL_FORM),
);

const passwordSchema = v.pipe(
  v.string(ENTER_PASSWORD),
  v.nonEmpty(ENTER_PASSWORD),
  v.maxLength(LONGEST_PASSWORD, `Use at most ${LONGEST_PASSWORD} characters.`),
);

const SEND_BOTH = "Give an email address and a password.";

export const signInSchema = v.object({ email: emailSchema, password: passwordSchema }, SEND_BOTH);

export const signUpSchema = v.object(
  {
    email: emailSchema,
    password: v.pipe(
      passwordSchema,
      v.minLength(SHORTEST_PASSWORD, `Use at least ${SHORTEST_PASSWORD} characters.`),
    ),
  },
  SEND_BOTH,
);

export type Credentials = v.InferOutput<typeof signInSchema>;

export const sessionSchema = v.object({ token: v.string() });
