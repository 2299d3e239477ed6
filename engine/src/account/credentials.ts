import * as v from "valibot";

export const SHORTEST_PASSWORD = 8;
const LONGEST_PASSWORD = 128;
const LONGEST_EMAIL = 254;

const ENTER_EMAIL = "Enter your email address.";
const ENTER_PASSWORD = "Enter your password.";
const EMAIL_FORM = "Enter an email address like name@example.com.";

/** Unicode's blocks of alphabets and of East Asian scripts. Spaces, invisible marks and symbols lie between them. */
const ANY_LETTER = /[\u00c0-\u1fff\u3040-\ud7ff]/g;
const asciiEmailSchema = v.pipe(v.string(), v.rfcEmail());

const emailSchema = v.pipe(
  v.string(ENTER_EMAIL),
  v.trim(),
  // Keyboards differ in how they encode an accented letter, and some type a full-width @.
  v.normalize("NFKC"),
  v.toLowerCase(),
  v.nonEmpty(ENTER_EMAIL),
  v.maxLength(LONGEST_EMAIL, `An email address has at most ${LONGEST_EMAIL} characters.`),
  v.check((email) => !/\s/.test(email), "An email address has no spaces in it."),
  // RFC 6531 lets a letter of any script stand wherever an ASCII one may.
  v.check((email) => v.is(asciiEmailSchema, email.replace(ANY_LETTER, "a")), EMAIL_FORM),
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
