/** Lets touches, samples and rendering run between the slices of a long task. */
export function yieldToEventLoop(clock) {
  return new Promise(resolve => clock.setTimeout(resolve, 0));
}
