export const unfolding = {
  unfold: '展开',
  fold: '折叠',
  pause: '暂停',
  progress: '动画进度',
  increment: '前进',
  decrement: '后退',
  gores: '瓣数',
  approximation: '球面不能真正展开成平面，这里把它切成若干瓣，只是近似。瓣数越多，铺平时的变形就越小。',
  torusReason: '圆环面沿两个方向都是弯曲的，不拉伸就无法铺平，所以没有展开图。',
} as const;
