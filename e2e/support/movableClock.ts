// Loaded into a test's server before it starts. Each message from the test moves its clock on by that many ms.
const realNow = Date.now;
let aheadMs = 0;

Date.now = () => realNow() + aheadMs;
process.on('message', (stepMs: number) => {
  aheadMs += stepMs;
  process.send?.(aheadMs);
});
