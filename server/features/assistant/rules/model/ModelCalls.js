/** The calls under way, so that a stopping server ends and refunds them first. */
export class ModelCalls {
  #running = new Map();

  async run(work) {
    const controller = new AbortController();
    const result = work(controller);
    this.#running.set(controller, result);
    try {
      return await result;
    } finally {
      this.#running.delete(controller);
    }
  }

  async abortAll() {
    for (const controller of this.#running.keys()) controller.abort();
    await Promise.allSettled(this.#running.values());
  }
}
