#pragma once

#define KB_EXPORT(name) extern "C" __attribute__((export_name(#name)))
#define KB_IMPORT(name) extern "C" __attribute__((import_module("host"), import_name(#name)))
