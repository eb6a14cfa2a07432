import { Component, type ReactNode } from 'react';

/** Shows `instead` when something inside fails, as code that cannot be fetched does. */
export class Boundary extends Component<{ instead?: ReactNode; children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    return this.state.hasFailed ? this.props.instead : this.props.children;
  }
}
