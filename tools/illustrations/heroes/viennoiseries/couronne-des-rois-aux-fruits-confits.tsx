import type { VNode } from "preact";
import { DEEP_GOLDEN, glazed } from "../../forms/viennoiseries/bake";
import { Crown } from "../../forms/viennoiseries/couronne";
import { Plate } from "../../kit/plate";

export default function CouronneDesRois(): VNode {
  return (
    <g>
      <Plate at={[535, 480]} radius={470} />
      <Crown at={[535, 462]} scale={1.04} bake={glazed(DEEP_GOLDEN)} sugared={1} jewelled={1} />
    </g>
  );
}
