/** Both stores require these, and a store build fails without them. Other builds may lack them. */
export const LEGAL_LINKS = [
  { title: "Terms of use", url: process.env.EXPO_PUBLIC_TERMS_URL },
  { title: "Privacy policy", url: process.env.EXPO_PUBLIC_PRIVACY_URL },
].flatMap(({ title, url }) => (url ? [{ title, url }] : []));
