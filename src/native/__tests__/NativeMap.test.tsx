import { fireEvent, render, screen } from "@testing-library/react-native";
import { Text, useColorScheme } from "react-native";
import { getMapColors } from "../../constants/mapStyle";
import { DARK_THEME } from "../../constants/theme";
import { ServicesContext } from "../../contexts/ServicesContext";
import { createDeviceStore } from "../../stores/deviceStore";
import NativeMap from "../NativeMap";

const mockHandle = { fitToCoordinates: jest.fn(), redraw: jest.fn() };

jest.mock("react-native/Libraries/Utilities/useColorScheme");
jest.mock("react-native-maps", () => {
  const { useImperativeHandle } = jest.requireActual("react");
  const { View } = jest.requireActual("react-native");
  const createStub = (testID) =>
    function Stub({ ref, ...props }) {
      useImperativeHandle(ref, () => mockHandle);
      return <View testID={testID} {...props} />;
    };
  return {
    __esModule: true,
    default: createStub("map"),
    Marker: createStub("marker"),
    Circle: createStub("circle"),
    Polyline: createStub("polyline"),
  };
});

const BANK = { lat: 51.513, lon: -0.089 };
const MONUMENT = { lat: 51.511, lon: -0.086 };
const PADDING = { top: 20, right: 20, bottom: 20, left: 20 };

const createPin = (id, coordinates) => ({
  id,
  coordinates,
  appearanceKey: "default",
  view: <Text>{id}</Text>,
  zIndex: 1,
  accessibilityLabel: id,
  onPress: jest.fn(),
});

function renderMap({ isReduceMotionEnabled = false, markers = [] } = {}) {
  const deviceStore = createDeviceStore();
  deviceStore.setState({ isReduceMotionEnabled });
  const createElement = (fittedPoints, shownMarkers = markers) => (
    <ServicesContext value={{ deviceStore }}>
      <NativeMap markers={shownMarkers} area={null} fittedPoints={fittedPoints} padding={PADDING} />
    </ServicesContext>
  );
  render(createElement([BANK]));
  const map = screen.getByTestId("map");
  fireEvent(map, "layout", { nativeEvent: { layout: { width: 390, height: 300 } } });
  fireEvent(map, "mapReady");
  return {
    map,
    fitPoints: (points) => screen.rerender(createElement(points)),
    showMarkers: (nextMarkers) => screen.rerender(createElement([BANK], nextMarkers)),
  };
}

const listAnimatedStates = () =>
  mockHandle.fitToCoordinates.mock.calls.map(([, { animated }]) => animated);

beforeEach(() => jest.clearAllMocks());

describe("NativeMap", () => {
  it("fits the first points at once, and animates to later ones", () => {
    renderMap().fitPoints([MONUMENT]);

    expect(listAnimatedStates()).toEqual([false, true]);
    expect(mockHandle.fitToCoordinates.mock.lastCall[0]).toEqual([
      { latitude: MONUMENT.lat, longitude: MONUMENT.lon },
    ]);
  });

  it("does not animate the camera under reduce-motion", () => {
    renderMap({ isReduceMotionEnabled: true }).fitPoints([MONUMENT]);

    expect(listAnimatedStates()).toEqual([false, false]);
  });

  it("hides points of interest on both platforms", () => {
    const { map } = renderMap();

    expect(map.props.showsPointsOfInterests).toBe(false);
    expect(map.props.customMapStyle).toContainEqual({
      featureType: "poi",
      elementType: "labels",
      stylers: [{ visibility: "off" }],
    });
  });

  it("follows dark mode on both platforms", () => {
    jest.mocked(useColorScheme).mockReturnValue("dark");
    const { map } = renderMap();

    expect(map.props.userInterfaceStyle).toBe("dark");
    expect(map.props.customMapStyle[0].stylers).toEqual([{ color: getMapColors(DARK_THEME).land }]);
  });

  it("draws a marker after its layout instead of on each frame", () => {
    renderMap({ markers: [createPin("Bank", BANK)] });
    fireEvent(screen.getByText("Bank"), "layout");

    expect(screen.getByTestId("marker").props.tracksViewChanges).toBe(false);
    expect(mockHandle.redraw).toHaveBeenCalledTimes(1);
  });

  it("mounts every marker again when one is inserted", () => {
    const { showMarkers } = renderMap({ markers: [createPin("Bank", BANK)] });
    const marker = screen.getByLabelText("Bank");

    showMarkers([createPin("Brixton", { lat: 51.46, lon: -0.11 }), createPin("Bank", BANK)]);

    expect(screen.getByLabelText("Bank") === marker).toBe(false);
  });

  it("keeps a marker mounted when only its appearance changes", () => {
    const { showMarkers } = renderMap({ markers: [createPin("Bank", BANK)] });
    const marker = screen.getByLabelText("Bank");

    showMarkers([{ ...createPin("Bank", BANK), appearanceKey: "checked" }]);

    expect(screen.getByLabelText("Bank") === marker).toBe(true);
  });

  it("passes a press to its marker", () => {
    const pin = createPin("Bank", BANK);
    renderMap({ markers: [pin] });
    fireEvent.press(screen.getByLabelText("Bank"));

    expect(pin.onPress).toHaveBeenCalledTimes(1);
  });

  it("displaces an overlapping pin until the user zooms in", () => {
    const { map } = renderMap({
      markers: [createPin("Bank", BANK), createPin("Monument", MONUMENT)],
    });
    const getLatitude = () => screen.getByLabelText("Monument").props.coordinate.latitude;
    expect(getLatitude()).not.toBe(MONUMENT.lat);
    expect(screen.getByTestId("polyline")).toBeOnTheScreen();

    fireEvent(map, "regionChangeComplete", { longitudeDelta: 0.01 });
    expect(getLatitude()).toBe(MONUMENT.lat);
    expect(screen.queryByTestId("polyline")).toBeNull();
  });
});
