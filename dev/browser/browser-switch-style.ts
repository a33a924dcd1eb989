/** react-native-web ignores `thumbColor` while a Switch is on, and draws a teal thumb that no phone shows. */
export function overrideSwitchThumbColor(): void {
  const textContent = 'div:has(+ input[role=switch]) { background-color: white !important; }';
  document.head.append(Object.assign(document.createElement('style'), { textContent }));
}
