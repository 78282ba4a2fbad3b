export const builder = {
  names: {
    pyramid: { 3: '三棱锥', 4: '四棱锥', 5: '五棱锥', 6: '六棱锥', 7: '七棱锥', 8: '八棱锥', any: '棱锥' },
    prism: { 3: '三棱柱', 4: '四棱柱', 5: '五棱柱', 6: '六棱柱', 7: '七棱柱', 8: '八棱柱', any: '棱柱' },
    frustum: { 3: '三棱台', 4: '四棱台', 5: '五棱台', 6: '六棱台', 7: '七棱台', 8: '八棱台', any: '棱台' },
    polyhedron: '多面体',
    fold: '翻折',
    cone: '圆锥',
    cylinder: '圆柱',
    coneFrustum: '圆台',
    sphere: '球',
  },
} as const;
