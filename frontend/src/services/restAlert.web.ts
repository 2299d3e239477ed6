/** A page cannot schedule a notification, so in a browser the timer on screen is the alert. */
export const scheduleAlerts: typeof import("./restAlert").scheduleAlerts = () => undefined;
