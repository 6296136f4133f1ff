// Runs in the report. Turns a click or drag on a picture into the percentages of a sheet's cells.

const MIN_DRAG_PX = 6;
const RADIUS_RANGE_PERCENT = { min: 1, max: 50 };

function clamp(value, min, max) {
  return Math.min(Math.max(value, min), max);
}

/** In whole percent, which no spreadsheet program's decimal separator can change. */
function getPoint({ clientX, clientY }, bounds) {
  return {
    x: clamp(Math.round((100 * (clientX - bounds.left)) / bounds.width), 0, 100),
    y: clamp(Math.round((100 * (clientY - bounds.top)) / bounds.height), 0, 100),
  };
}

/** A click moves the circle, and a drag from its centre also sets the radius. */
function selectCircle(picker, downEvent, event, bounds) {
  const { x, y } = getPoint(downEvent, bounds);
  const dragPx = Math.hypot(event.clientX - downEvent.clientX, event.clientY - downEvent.clientY);
  if (dragPx >= MIN_DRAG_PX) {
    const { min, max } = RADIUS_RANGE_PERCENT;
    picker.dataset.radius = clamp((100 * dragPx) / bounds.width, min, max);
  }
  const radius = Math.round(picker.dataset.radius);
  return {
    cells: { photo_x: x, photo_y: y, photo_radius: radius },
    style: `left: ${x}%; top: ${y}%; width: ${2 * radius}%`,
  };
}

function selectRectangle(start, end) {
  const [x, y] = [Math.min(start.x, end.x), Math.min(start.y, end.y)];
  const [width, height] = [Math.abs(end.x - start.x), Math.abs(end.y - start.y)];
  const size = width > 0 && height > 0 ? { plan_width: width, plan_height: height } : {};
  return {
    cells: { plan_x: x, plan_y: y, ...size },
    style: `left: ${x}%; top: ${y}%; width: ${width}%; height: ${height}%`,
  };
}

function showSelection(picker, { cells, style }) {
  picker.querySelector('.selection').style.cssText = style;
  const fields = Object.entries(cells).map(([column, value]) => {
    const field = document.createElement('span');
    const number = document.createElement('strong');
    number.textContent = value;
    field.append(`${column} `, number, ' ');
    return field;
  });
  picker.querySelector('output').replaceChildren(...fields);
}

for (const picker of document.querySelectorAll('.picker')) {
  const area = picker.querySelector('.picker-area');
  // A plan also takes two clicks, on opposite corners.
  let firstCorner = null;

  area.onpointerdown = (downEvent) => {
    const bounds = area.getBoundingClientRect();
    const start = firstCorner ?? getPoint(downEvent, bounds);
    const updateSelection = (event) => {
      const selection =
        picker.dataset.shape === 'circle'
          ? selectCircle(picker, downEvent, event, bounds)
          : selectRectangle(start, getPoint(event, bounds));
      firstCorner = 'plan_width' in selection.cells ? null : start;
      showSelection(picker, selection);
    };
    area.setPointerCapture(downEvent.pointerId);
    area.onpointermove = updateSelection;
    updateSelection(downEvent);
  };
  area.onlostpointercapture = () => {
    area.onpointermove = null;
  };
}
