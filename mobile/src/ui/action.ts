/** The one next step that an empty state, a banner or a toast offers. */
export interface Action {
  label: string;
  onPress: () => void;
}
