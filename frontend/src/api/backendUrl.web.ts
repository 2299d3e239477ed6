export const backendUrl: string = process.env.EXPO_PUBLIC_BACKEND_URL ?? location.origin;
