import { Pressable, StyleSheet } from "react-native";

/** The base of every control: a button role by default, and pressed and disabled feedback. */
export default function Touchable({
  role = "button",
  disabled,
  disabledStyle = styles.disabled,
  style,
  ...pressableProps
}) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && disabledStyle]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 }
});
