/** The stored data cannot be used now, for a reason that the trainee can act on. */
export class StorageUnavailable extends Error {}
