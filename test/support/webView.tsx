import {Component} from 'react';
import {Platform, View} from 'react-native';
import {seal, unseal} from '../../src/protocol/envelope';

/** The mounted ones, oldest first. */
export const webViews = new Set<WebView>();

/** By its PageView's `name`. */
export const findWebView = name =>
  [...webViews].findLast(({props}) =>
    props.source.baseUrl.startsWith(`https://${name}.`),
  );

/** Stands in for react-native-webview. It runs no page: a test plays that part, inside `act`. */
export class WebView extends Component {
  /** The messages that the app has sent to the page. */
  received = [];
  requestFocus = jest.fn();
  injectJavaScript = jest.fn();

  get token() {
    return /data-token="([^"]+)"/.exec(this.props.source.html)[1];
  }

  componentDidMount() {
    webViews.add(this);
  }

  componentWillUnmount() {
    webViews.delete(this);
  }

  postMessage(data) {
    this.received.push(unseal(this.token, data));
  }

  /** Sends a message from the page or, with another token, from a frame in it. */
  say(message, token = this.token) {
    this.props.onMessage({nativeEvent: {data: seal(token, message)}});
  }

  /** Ends the page's process. */
  crash() {
    if (Platform.OS === 'android') {
      this.props.onRenderProcessGone({nativeEvent: {didCrash: true}});
    } else {
      this.props.onContentProcessDidTerminate({nativeEvent: {}});
    }
  }

  render() {
    return <View accessibilityLabel={this.props.accessibilityLabel} />;
  }
}
