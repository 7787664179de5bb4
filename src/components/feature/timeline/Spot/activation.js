export const activation = onActivate => ({onAccessibilityTap: onActivate});
