/** Returns a function that calls `call` at once, and gives its result after `delayMs`. */
export function delayCalls<Args extends unknown[], Result>(
  call: (...args: Args) => Promise<Result>,
  delayMs: number,
) {
  return async (...args: Args): Promise<Result> => {
    const result = await call(...args);
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    return result;
  };
}
