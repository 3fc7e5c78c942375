/** Removes a listener or cancels a timer. */
export type Unsubscribe = () => void;
