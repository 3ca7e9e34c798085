import { useState } from "react";
import SearchBar from "./SearchBar";

/** The `header` of a sheet. It keeps its own text, because a portal passes props on a render late. */
const SheetSearchBar = ({ placeholder, onChange }) => {
  const [text, setText] = useState("");

  const changeText = (nextText) => {
    setText(nextText);
    onChange(nextText);
  };

  return (
    <SearchBar
      isOnHeader={false}
      placeholder={placeholder}
      value={text}
      onChangeText={changeText}
    />
  );
};

export default SheetSearchBar;
