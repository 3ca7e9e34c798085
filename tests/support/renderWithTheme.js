import { renderAsync } from "@testing-library/react-native";
import SheetHost from "../../src/components/common/SheetHost";
import ThemeProviders from "../../src/components/common/ThemeProviders";
import ToastHost from "../../src/components/common/ToastHost";

const Providers = ({ children }) => (
  <ThemeProviders>
    <SheetHost>{children}</SheetHost>
    <ToastHost />
  </ThemeProviders>
);

/** Renders a presentational component inside the theme, the sheet host and the toast host. */
export const renderWithTheme = (element) => renderAsync(element, { wrapper: Providers });
