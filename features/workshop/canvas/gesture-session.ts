/** One continuous gesture. Each update is computed from the state at its start. */
export interface GestureSession<Input> {
  update: (input: Input) => void;
  /** `isCompleted` is false when the system or a second finger interrupted the gesture. */
  end?: (isCompleted: boolean) => void;
}
