// A card of rows with dividers between them. It renders nothing without rows.

import { Children, Fragment } from "react";
import { Divider } from "react-native-paper";

import Card from "./Card.js";

export default function RowGroup({ children }) {
  const rows = Children.toArray(children);
  if (rows.length === 0) {
    return null;
  }
  return (
    <Card>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider bold />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
