module.exports = { name: "Evenway", slug: "evenway", platforms: ["web"] };
