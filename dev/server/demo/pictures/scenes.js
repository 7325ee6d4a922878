import { byDay, byNight, river, square, street } from './backdrops.js';
import { bridge, church, cottage, school, townHall } from './buildings.js';
import { at, BLUE, GREEN, line, RED, shape, SKY, SLATE, YELLOW } from './shapes.js';
import * as things from './things.js';

const { appleTree, bench, bin, cone, stall, tree } = things;
const SAND = '#fef3c7';

export const SCENES = {
  church: byDay(
    shape('M127 146h14L170 180H100Z', SAND),
    at(160, 146, church),
    at(62, 144, cottage(SKY), 0.8),
    at(252, 148, tree),
    at(286, 140, tree, 0.7),
  ),
  townHall: byDay(square, at(160, 144, townHall), at(62, 146, tree, 1.2), at(258, 146, tree, 1.2)),
  market: byDay(
    square,
    at(0, 58, things.bunting),
    at(70, 154, stall(RED, '#fb923c')),
    at(160, 158, stall(BLUE, '#ef4444'), 1.15),
    at(250, 154, stall('#16a34a', '#facc15')),
  ),
  school: byDay(
    square,
    at(150, 144, school, 1.15),
    at(36, 148, tree),
    at(274, 146, tree, 1.3),
    at(246, 164, bench, 0.8),
  ),
  river: byDay(
    at(66, 108, cottage(SKY), 0.7),
    at(236, 112, tree, 0.9),
    river,
    at(160, 138, bridge),
    line('M30 162h26M96 170h20M146 158h30M216 168h28M274 160h18', SKY, 2),
  ),
  orchard: byDay(
    at(166, 130, cottage(SKY), 1.1),
    at(104, 136, appleTree, 0.9),
    at(52, 160, appleTree, 1.6),
    at(248, 162, appleTree, 1.7),
  ),
  roadworks: byDay(
    at(56, 138, cottage(SKY)),
    at(272, 138, tree, 1.1),
    street,
    at(164, 156, things.barrier, 1.2),
    at(92, 166, cone),
    at(238, 166, cone),
  ),
  bins: byDay(
    square,
    at(36, 142, tree),
    at(288, 142, tree, 0.9),
    at(100, 154, bin('#facc15'), 1.25),
    at(160, 154, bin(GREEN), 1.25),
    at(220, 154, bin('#60a5fa'), 1.25),
  ),
  books: byDay(
    at(56, 150, tree, 1.4),
    at(154, 156, things.bookcase, 1.2),
    at(246, 154, bench, 1.2),
  ),
  greenway: byDay(
    shape('M0 150Q160 132 320 140V166Q160 156 0 178Z', SAND),
    at(48, 138, tree, 1.2),
    at(250, 132, tree),
    at(290, 132, tree, 0.7),
    at(152, 154, things.bicycle, 1.45),
  ),
  night: byNight(
    at(78, 138, cottage(YELLOW), 1.2),
    at(246, 138, cottage(YELLOW)),
    street,
    at(162, 141, things.litLamp),
  ),
  darkLamp: byNight(
    at(70, 138, cottage(YELLOW)),
    street,
    at(160, 141, things.lamp(SLATE), 1.2),
    at(214, 139, bench),
  ),
  pothole: byDay(
    at(70, 138, tree, 1.2),
    at(240, 138, cottage(SKY)),
    street,
    at(156, 159, things.pothole, 1.4),
  ),
};
