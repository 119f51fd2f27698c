import {drawCell} from '../../drawing/cells.js';
import {createEllipse} from '../../drawing/curves.js';
import {drawArrow} from '../../drawing/marks.js';

/** Draws one neuron of a pathway: a cell body at the start of axon and an arrowhead at its synapse. */
export function drawNeuron(scene, axon, material) {
  drawArrow(scene, axon, {color: material.base, width: 4.6});
  drawCell(scene, createEllipse(axon[0], 10), material);
}
