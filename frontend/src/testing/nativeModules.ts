/** Takes the place of "expo". Our own native modules are absent, as in the development variant. */
export const requireOptionalNativeModule = () => null;
