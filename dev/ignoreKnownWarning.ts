/**
 * The web build of react-native-svg passes the mastery ring's origin to React as "transform-origin",
 * which React's development build reports. The ring draws correctly, and phones are not affected.
 */
export function ignoreKnownWarning(): void {
  const logError = console.error;
  console.error = (...values: unknown[]) => {
    if (!values.includes('transform-origin')) logError(...values);
  };
}
