export type Unsubscribe = () => void;

export interface Observer<Value> {
  next(value: Value): void;
  error(error: unknown): void;
}
