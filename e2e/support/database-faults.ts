import type { Page } from '@playwright/test';

interface Fault {
  /** Matches a statement's SQL. */
  pattern: RegExp;
  /** `stall` also holds every later operation. `replacement` replaces the match. */
  effect: 'stall' | 'fail' | { replacement: string };
}

/**
 * Applies `fault` to the statements that expo-sqlite sends to its worker in the loaded page. Returns a
 * function that removes the fault and sends the stalled statements.
 */
export async function injectDatabaseFault(page: Page, fault: Fault): Promise<() => Promise<void>> {
  const removeHandle = await page.evaluateHandle(({ pattern, effect }) => {
    const { postMessage } = Worker.prototype;
    const stalledCalls: (() => void)[] = [];
    Worker.prototype.postMessage = function (message) {
      if (!pattern.test(message.data?.source ?? '')) postMessage.call(this, message);
      else if (effect === 'stall') stalledCalls.push(() => postMessage.call(this, message));
      else {
        const source =
          effect === 'fail' ? 'invalid SQL' : message.data.source.replace(pattern, effect.replacement);
        postMessage.call(this, { ...message, data: { ...message.data, source } });
      }
    };
    return () => {
      Worker.prototype.postMessage = postMessage;
      for (const sendMessage of stalledCalls) sendMessage();
    };
  }, fault);
  return () => removeHandle.evaluate((removeFault) => removeFault());
}
