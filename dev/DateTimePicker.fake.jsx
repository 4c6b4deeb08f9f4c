const INPUT_STYLE = {
  font: '22px Inter_500Medium',
  padding: 16,
  borderRadius: 14,
  border: '1px solid',
};

export default function DateTimePicker({ mode, value, isDark, onChange }) {
  return (
    <input
      type={mode}
      aria-label={`Pick a ${mode}`}
      defaultValue={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{ ...INPUT_STYLE, colorScheme: isDark ? 'dark' : 'light' }}
    />
  );
}
