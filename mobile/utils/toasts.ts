import Toast from "react-native-toast-message";

export const showDone = (message: string): void =>
  Toast.show({ type: "done", text1: message, visibilityTime: 4000 });

export const showProblem = (message: string): void =>
  Toast.show({ type: "problem", text1: message, visibilityTime: 8000 });
