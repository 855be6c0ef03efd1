// The library's own mock, with each view that avoids the keyboard marked so that tests can tell.
const { createElement } = require('react');
const mock = require('react-native-keyboard-controller/jest');

const AVOIDING_VIEWS = ['KeyboardAvoidingView', 'KeyboardAwareScrollView', 'KeyboardStickyView'];

function marked(name) {
  return function AvoidingView(props) {
    // Without a behaviour, a KeyboardAvoidingView is a plain view.
    const isIdle = props.enabled === false || (name === 'KeyboardAvoidingView' && !props.behavior);
    return createElement(mock[name], { ...props, avoidsKeyboard: !isIdle });
  };
}

module.exports = {
  ...mock,
  ...Object.fromEntries(AVOIDING_VIEWS.map((name) => [name, marked(name)])),
};
