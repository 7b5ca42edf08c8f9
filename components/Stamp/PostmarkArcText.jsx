import { memo, useId } from "react";
import { Defs, Path, Text, TextPath } from "react-native-svg";
import { FONTS } from "../../constants/theme";

/** Centers `text` on the SVG path `arcPath`. Memoized, because nearby stamps share year and city. */
function PostmarkArcText({ arcPath, text, fontSize, letterSpacing }) {
  const pathId = useId();
  return (
    <>
      <Defs>
        <Path id={pathId} d={arcPath} />
      </Defs>
      <Text
        fontSize={fontSize}
        letterSpacing={letterSpacing}
        fontFamily={FONTS.bold}
        textAnchor="middle"
      >
        <TextPath href={`#${pathId}`} startOffset="50%">
          {text}
        </TextPath>
      </Text>
    </>
  );
}

export default memo(PostmarkArcText);
