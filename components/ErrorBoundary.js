import { Component } from 'react';

/** Shows `fallback(error, retry)` in place of children that have thrown. React has no hook for this. */
class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    const { error } = this.state;
    return error ? this.props.fallback(error, () => this.setState({ error: null })) : this.props.children;
  }
}

export default ErrorBoundary;
