export class Emitter<Value = void> {
  private readonly handlers = new Set<(value: Value) => void>();

  /** Returns a function that unsubscribes `handler`. */
  readonly subscribe = (handler: (value: Value) => void): (() => void) => {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  };

  emit(value: Value): void {
    for (const handler of [...this.handlers]) handler(value);
  }
}
