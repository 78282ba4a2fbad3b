export const builder = {
  names: {
    pyramid: { of3: '三棱锥', of4: '四棱锥', of5: '五棱锥', of6: '六棱锥', of7: '七棱锥', of8: '八棱锥', any: '棱锥' },
    prism: { of3: '三棱柱', of4: '四棱柱', of5: '五棱柱', of6: '六棱柱', of7: '七棱柱', of8: '八棱柱', any: '棱柱' },
    frustum: { of3: '三棱台', of4: '四棱台', of5: '五棱台', of6: '六棱台', of7: '七棱台', of8: '八棱台', any: '棱台' },
    polyhedron: '多面体',
    fold: '翻折',
    cone: '圆锥',
    cylinder: '圆柱',
    coneFrustum: '圆台',
    sphere: '球',
  },
} as const;
