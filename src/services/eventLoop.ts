/** Lets pending touches and renders run before the caller continues its synchronous work. */
export const yieldToEventLoop = () => new Promise<void>((resolve) => setTimeout(resolve));
