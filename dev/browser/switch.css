/* react-native-web draws a small switch with a teal thumb. These rules give it a phone's look. */
div:has(> input[role="switch"]) {
  width: 51px !important;
  height: 31px !important;
}

div:has(> input[role="switch"]) > div:nth-child(1) {
  height: 100%;
  border-radius: 16px !important;
}

div:has(> input[role="switch"]) > div:nth-child(2) {
  top: 2px;
  left: 2px !important;
  width: 27px !important;
  height: 27px !important;
  margin: 0 !important;
  background-color: white !important;
}

div:has(> input[role="switch"]:checked) > div:nth-child(2) {
  left: 22px !important;
}
