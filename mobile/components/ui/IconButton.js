import { StyleSheet } from 'react-native';
import { useAction } from '../../hooks/useAction.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

export function IconButton({ icon, label, color = 'primary', onPress, style, ...props }) {
  const { run } = useAction(onPress);
  return (
    <Touchable aria-label={label} onPress={() => run()} style={[styles.button, style]} {...props}>
      <Icon name={icon} color={props.disabled ? 'border' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
