function tracePolyline(context, points) {
  context.beginPath();
  context.moveTo(points[0].x, points[0].y);
  points.slice(1).forEach(({x, y}) => context.lineTo(x, y));
}

export function strokePolyline(context, points, width) {
  context.lineWidth = width;
  tracePolyline(context, points);
  context.stroke();
}

export function fillPolygon(context, points) {
  tracePolyline(context, points);
  context.fill();
}
